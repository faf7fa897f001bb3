import { writeFile } from 'node:fs/promises';
import { makeFirmwareImage } from '../units/firmwareImage';

const [model, version, file] = process.argv.slice(2);
if (model && version && file) {
  await writeFile(file, makeFirmwareImage({ model, version }));
} else {
  console.error('Usage: npm run make-firmware -- MODEL VERSION FILE');
  process.exitCode = 2;
}
