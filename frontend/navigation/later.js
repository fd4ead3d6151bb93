// Everything after the first screen. A browser downloads it apart from that screen.
export { CodeStep } from '../components/auth/CodeStep';
export { SignedInApp } from './SignedInApp';
