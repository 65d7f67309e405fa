import { raw } from 'bwip-js/node';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { chromiumOptions } from '../../../dev/chromium';

const [WIDTH, HEIGHT, MODULE] = [640, 480, 3];
const [WHITE, BLACK, NO_COLOR] = [235, 16, 128];

/** A one-frame video of a Code 128 label, which Chromium plays in a loop. */
function filmLabel(tag: string): string {
  const [{ sbs: widths }] = raw({ bcid: 'code128', text: tag }) as { sbs: number[] }[];
  const bars = Buffer.concat(
    widths.map((width, index) => Buffer.alloc(width * MODULE, index % 2 === 0 ? BLACK : WHITE)),
  );
  const picture = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = 190; y < 290; y++) bars.copy(picture, y * WIDTH + ((WIDTH - bars.length) >> 1));

  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const file = resolve('build', `${tag}.y4m`);
  mkdirSync('build', { recursive: true });
  // Renamed into place, because another worker's browser may be playing the same file.
  writeFileSync(
    `${file}.${process.pid}`,
    Buffer.concat([header, picture, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOR)]),
  );
  renameSync(`${file}.${process.pid}`, file);
  return file;
}

/** Launch options for a Chromium whose camera is aimed at this tag. */
export const cameraAimedAt = (tag: string) =>
  chromiumOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${filmLabel(tag)}`,
  );
