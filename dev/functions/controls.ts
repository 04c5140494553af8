import type { Layout } from '../stack/layout';
import type { Controls } from '../standInApi';
import { readJson, writeJson } from './jsonFile';

export const readControls = (layout: Layout) =>
  readJson<Controls>(layout.controls);

export function writeControls(layout: Layout, controls: Controls) {
  writeJson(layout.controls, controls);
  return controls;
}
