import { isDeepStrictEqual } from 'node:util';
import { changedFields } from '@point-sale/core/log/edits';
import { forms, type FormName, type Shown } from './forms';
import type { Scene } from './scene';

/** A record as its form showed it, which grows stale while other tablets' edits arrive. */
export interface OpenForm {
  name: FormName;
  shown: Shown;
}

const formNames = Object.keys(forms) as FormName[];

/** Often the record that was last opened on any tablet, so that edits meet. */
export async function openForm({ operator, random, shop }: Scene): Promise<OpenForm | null> {
  const last = random.chance(0.7) ? shop.lastOpened : null;
  const name = last?.name ?? random.pick(formNames) ?? 'product';
  const records = await forms[name].list(operator);
  const shown = records.find(({ id }) => id === last?.shown.id) ?? random.pick(records);
  return shown ? (shop.lastOpened = { name, shown }) : null;
}

/** Changes one field and saves. Whatever the tablet's clock says, its screen must then show the change. */
export async function saveForm(scene: Scene, { name, shown }: OpenForm, chosenField?: string): Promise<void> {
  const { fields, together = [], list, save } = forms[name];
  const field = chosenField ?? scene.random.pick(Object.keys(fields)) ?? '';
  const typed = await fields[field]?.(scene, shown);
  const readAgain = async () => (await list(scene.operator)).find(({ id }) => id === shown.id);
  const current = await readAgain();
  if (!current || [shown, current].some((record) => isDeepStrictEqual(record[field], typed))) return;

  const alongside = together.includes(field) ? together.map((other) => [other, current[other]] as const) : [];
  const meant = { ...Object.fromEntries(alongside), [field]: typed };
  scene.intend(name, { did: 'edit', form: name, recordId: shown.id, fields: meant });
  await save(scene, { ...changedFields(shown, { ...shown, [field]: typed }), id: shown.id }, shown);

  const saved = await readAgain();
  if (saved && !isDeepStrictEqual(saved[field], typed)) {
    throw new Error(`The ${field} of ${name} ${shown.id} does not show what was just saved.`);
  }
}
