// Not expo-localization, which first loads the browser's number formats and delays sign-in.
export const deviceRegions = () => navigator.languages.map((tag) => tag.split('-').at(-1));
