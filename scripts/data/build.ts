import { runCommand } from '../command';
import { buildAssetModules } from './asset-modules';
import { buildEclipses } from './eclipses';
import { buildStars } from './stars';
import { buildTables } from './tables/build';

const STEPS: Record<string, () => void | Promise<void>> = {
  stars: buildStars,
  tables: buildTables,
  eclipses: buildEclipses,
  // Loaded only now, since it imports the Messier table that an earlier step writes.
  pictures: async () => (await import('./pictures/build')).buildPictures(),
};

// `npm run data` runs every step, and `npm run data -- stars tables` those named.
runCommand(async (asked) => {
  const names = Object.keys(STEPS);
  const unknown = asked.find((name) => !names.includes(name));
  if (unknown !== undefined) {
    throw new Error(`There is no step "${unknown}". The steps are ${names.join(', ')}.`);
  }
  for (const name of names.filter((it) => asked.length === 0 || asked.includes(it))) {
    console.log(`Building ${name}`);
    await STEPS[name]!();
  }
  buildAssetModules();
});
