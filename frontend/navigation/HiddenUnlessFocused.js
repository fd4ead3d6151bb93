// A phone detaches inactive tabs by itself.
export const HiddenUnlessFocused = ({ children }) => children;
