/** Fails the running check if there are any offenders, and lists them. */
export const refuse = (problem, offenders) => {
  if (offenders.length > 0) {
    throw new Error(`${problem}: ${offenders.join(', ')}`);
  }
};
