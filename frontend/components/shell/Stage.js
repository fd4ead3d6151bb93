import { OverlayHost } from '../ui';
import { Question } from './Feedback';
import { StatusFrame } from './Frame';

/** Sheets and dialogs are drawn here, over the whole screen and below the providers around it. */
export const Stage = ({ children }) => (
  <OverlayHost>
    <StatusFrame>{children}</StatusFrame>
    <Question />
  </OverlayHost>
);
