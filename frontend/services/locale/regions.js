import { getLocales } from 'expo-localization';

export const deviceRegions = () => getLocales().map((locale) => locale.regionCode);
