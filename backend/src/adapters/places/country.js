/** The ISO code of the country that holds a point, or null at sea. */
export async function countryAt({ lat, lng }) {
  // Its borders take a tenth of a second to load, which a start need not wait for.
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  return iso1A2Code([lng, lat]);
}
