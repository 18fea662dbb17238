import { buildAssetModules } from './asset-modules';
import { buildEclipses } from './eclipses';
import { buildPictures } from './pictures/build';
import { buildStars } from './stars';
import { buildTables } from './tables';

const STEPS: Record<string, () => void | Promise<void>> = {
  stars: buildStars,
  tables: buildTables,
  eclipses: buildEclipses,
  pictures: buildPictures,
};

/** `npm run data` runs every step, and `npm run data -- stars tables` those named. */
async function main(asked: string[]): Promise<void> {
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
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
