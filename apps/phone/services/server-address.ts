import * as z from 'zod';

const EXAMPLE = 'Enter an address such as https://fleet.example.com or http://192.168.1.10:4000.';

/** Also takes the address of the web app, as copied from a browser. */
export const serverAddressSchema = z
  .string()
  .trim()
  .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i, EXAMPLE)
  .transform((address) =>
    address.replace(/^(\w+:\/\/[^/]+)(.*)$/, (_, origin: string, path: string) => {
      return origin.toLowerCase() + path.replace(/\/app(\/.*)?$|\/$/, '');
    }),
  );
