import { create } from 'axios';

export const createHttpClient = async (options) => create(options);
