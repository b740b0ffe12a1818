const randomChunk = (): string =>
  Math.floor(Math.random() * 36 ** 6)
    .toString(36)
    .padStart(6, '0');

export const newId = (): string => randomChunk() + randomChunk();
