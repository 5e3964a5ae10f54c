import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import moment from 'moment-timezone';
import { z } from 'zod';
import { ApiError } from '../../infrastructure/apiError';

const FILE_NAME = 'driveTimeFactors.json';
const DAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

// A model of city traffic, not a measurement. The index is the local hour, and the value multiplies the free-flow time.
// prettier-ignore
const WORKDAY_FACTORS = [
  1.1, 1.1, 1.1, 1.1, 1.1, 1.1, 1.3, 1.6, 1.8, 1.6, 1.4, 1.4, 1.5, 1.5, 1.5, 1.6, 1.8, 1.9, 1.7, 1.4, 1.3, 1.2, 1.2, 1.1,
];
// prettier-ignore
const WEEKEND_FACTORS = [
  1.2, 1.1, 1.1, 1.1, 1.1, 1.1, 1.1, 1.1, 1.2, 1.3, 1.4, 1.5, 1.5, 1.5, 1.5, 1.5, 1.5, 1.5, 1.4, 1.4, 1.3, 1.2, 1.2, 1.2,
];

const factorsSchema = z.record(z.enum(DAY_NAMES), z.array(z.number().min(0.5).max(10)).length(24));

/** Keeps a file that exists, since the operator may have edited it. */
export async function writeDefaultDriveTimeFactors(regionDirectory: string): Promise<void> {
  const lines = DAY_NAMES.map(
    (day, index) => `  "${day}": [${(index < 5 ? WORKDAY_FACTORS : WEEKEND_FACTORS).join(', ')}]`,
  );
  await writeFile(path.join(regionDirectory, FILE_NAME), `{\n${lines.join(',\n')}\n}\n`, { flag: 'wx' }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') {
        throw error;
      }
    },
  );
}

async function readFactors(regionDirectory: string): Promise<z.infer<typeof factorsSchema>> {
  try {
    // trim() also removes the byte order mark that some editors write.
    const text = await readFile(path.join(regionDirectory, FILE_NAME), 'utf8');
    return factorsSchema.parse(JSON.parse(text.trim()));
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : ((error as NodeJS.ErrnoException).code ?? (error as Error).message);
    throw new ApiError('routing_unavailable', `${FILE_NAME} must give 24 factors for each weekday: ${cause}`);
  }
}

/** Reads the file on each call, so that an edit applies without a restart. */
export async function readDriveTimeFactor(regionDirectory: string, time: Date, timeZone: string): Promise<number> {
  const factors = await readFactors(regionDirectory);
  const localTime = moment.tz(time, timeZone);
  return factors[DAY_NAMES[localTime.isoWeekday() - 1]!][localTime.hour()]!;
}
