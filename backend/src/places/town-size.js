// The data has only a town's centre, so its size is a guess from its population.

/** 0.6 km for 1,000 people, 16 km for 3 million. */
export const extentKm = (population) => 0.04 * Math.max(population, 1000) ** 0.4;

/** No town is round, so a circle that holds all of it is wider. */
export const radiusKm = ({ population }) => Math.ceil(1.5 * extentKm(population));
