/** A valid body for each route that names something in its path, so that a call gets past validation to the lookup. */
export const exampleBodies: Record<string, object> = {
  'PUT /products/:id': { name: 'Es Jeruk', price: 7_000 },
};
