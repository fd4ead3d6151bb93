// A browser gets its notifications over the socket while the page is open.
export const registerForPush = async () => false;
export const arePushesRefused = async () => false;
export const dismissPushes = async () => {};
export const stopPush = async () => {};
export const onPushTapped = () => () => {};
