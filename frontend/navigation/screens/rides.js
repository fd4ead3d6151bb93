export const screens = [];

export const overlays = [];
