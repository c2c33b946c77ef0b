// Writes assets/map/. docs/map-data.md describes the files.
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  MAX_DATA_ZOOM,
  OVERVIEW_LABELS_FILE_NAME,
  TOWN_INDEX_FILE_NAME,
  type Town,
} from '@/domain/map/data-format';
import type { MapLabel } from '@/domain/map/labels';
import { listCountryLabels } from './countries';
import { assignLabelZooms } from './label-zooms';
import { buildTilePacks } from './tiles';
import { getTownBounds, listTowns, partitionTowns } from './towns';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/map');
const CREDITS_FILE_NAME = 'CREDITS.txt';

function writeJson(fileName: string, content: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), JSON.stringify(content));
}

function writeOverviewLabels(labels: MapLabel[]): void {
  writeJson(
    OVERVIEW_LABELS_FILE_NAME,
    labels
      .filter(({ minZoom }) => minZoom <= MAX_DATA_ZOOM)
      .map(({ name, kind, lat, lng, minZoom }) => [
        name,
        kind,
        lat,
        lng,
        minZoom,
      ]),
  );
}

function writeTowns(towns: Town[]): void {
  const files = partitionTowns(towns).map((group, index) => ({
    fileName: `towns-${index}.json`,
    group,
  }));
  for (const { fileName, group } of files) {
    writeJson(
      fileName,
      group.map(({ name, region, lat, lng, population, minZoom }) => [
        name,
        region,
        lat,
        lng,
        population,
        minZoom,
      ]),
    );
  }
  writeJson(
    TOWN_INDEX_FILE_NAME,
    files.map(({ fileName, group }) => ({
      fileName,
      bounds: getTownBounds(group),
    })),
  );
}

const towns = listTowns();
const labels = [...listCountryLabels(), ...towns];
assignLabelZooms(labels);

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
copyFileSync(
  path.join(import.meta.dirname, CREDITS_FILE_NAME),
  path.join(OUTPUT_DIRECTORY, CREDITS_FILE_NAME),
);
writeOverviewLabels(labels);
writeTowns(towns);
for (const [fileName, pack] of buildTilePacks()) writeJson(fileName, pack);
