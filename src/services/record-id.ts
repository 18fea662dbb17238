const randomBelow = (limit: number): number => Math.floor(Math.random() * limit);

/**
 * A version 4 UUID. Hermes has no `crypto`, and a page served over plain HTTP no `randomUUID`.
 * An id need only be unique, not secret.
 */
export const newRecordId = (): string =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) =>
    (place === 'x' ? randomBelow(16) : 8 + randomBelow(4)).toString(16),
  );
