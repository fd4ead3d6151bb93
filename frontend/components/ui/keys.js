// Only a browser has these keys.
export const onEnter = () => null;
export const onSpace = () => null;
