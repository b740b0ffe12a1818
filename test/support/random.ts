/** A small seeded generator (Park–Miller), for simulations that must repeat exactly. */
export const seeded = seed => {
  let state = (seed * 7_919_113) % 2_147_483_647;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const below = limit => Math.floor(next() * limit);
  return {
    below,
    chance: share => next() < share,
    pick: items => items[below(items.length)],
  };
};
