import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type { DataOf, DefinitionKind, LoggedChange, LoggedChangeOf } from './changes';
import { changeKinds, definitionRules, isDefinition, rulesOf } from './kinds';

export const envelope = z.object({
  id: field.id,
  kind: z.enum(changeKinds),
  storeId: field.id.nullable(),
  tabletId: field.id,
  actorId: field.id,
  approverId: field.id.nullable(),
  at: field.instant,
  stamp: field.instant,
  productStamps: z
    .array(z.object({ productId: field.id, stamp: field.instant }))
    .max(LIMITS.linesPerDocument)
    .optional(),
  overwrites: z.literal(true).optional(),
  edit: z.object({ creationId: field.id.nullable() }).optional(),
  data: z.custom<object>((data) => typeof data === 'object' && data !== null, 'That is not valid.'),
});

const FEW_LINES = 10;
const countedLines = z.object({ lines: field.atMostOneDocument(z.array(z.unknown())).optional() });

/** A schema lists every fault of every line, which takes seconds for a thousand bad ones. This stops at the first. */
function refuseBadLinesQuickly(schema: z.ZodType, data: object): void {
  const { lines } = data as { lines?: unknown };
  if (!Array.isArray(lines) || lines.length <= FEW_LINES) return;
  field.parseOrRefuse(countedLines, data);
  if (z.validate(schema, { ...data })) return;
  const bad = lines.findIndex((line: unknown) => !z.validate(schema, { ...data, lines: [line] }));
  if (bad >= 0) field.parseOrRefuse(schema, { ...data, lines: lines.slice(0, bad + 1) });
}

const editSchemas = new Map<DefinitionKind, z.ZodType<object>>();

/** Each field by its own rule. The rules that span fields are checked on the record that the edit gives. */
function editSchemaOf(kind: DefinitionKind) {
  const { shape } = definitionRules(kind).schema as unknown as z.ZodObject;
  const schema = editSchemas.get(kind) ?? z.object(shape).partial();
  editSchemas.set(kind, schema);
  return schema;
}

function parseEdit(kind: DefinitionKind, data: object): object {
  const { together, carried = [] } = definitionRules(kind);
  const touched = together.filter((group) => group.some((name) => name in data));
  const missing = ['id', ...carried, ...touched.flat()].find((name) => !(name in data));
  if (missing) throw new Refusal('invalid', 'This edit must carry that field too.').at(missing);
  return field.parseOrRefuse(editSchemaOf(kind), data);
}

function parseDefinition({ kind, edit, data }: LoggedChangeOf<DefinitionKind>): object {
  const { schema, unset } = definitionRules(kind);
  const parsed = edit
    ? parseEdit(kind, data)
    : field.parseOrRefuse(schema, { ...unset?.(data as DataOf<DefinitionKind>), ...data });
  // A value that was filled in would erase another tablet's edit of that field.
  return Object.fromEntries(Object.entries(parsed).filter(([name]) => name in data));
}

/** Refuses what is not a well-formed change of today's format. */
export function parseChange(value: unknown): LoggedChange {
  const change = field.parseOrRefuse(envelope, value) as LoggedChange;
  if (isDefinition(change)) return Object.assign(change, { data: parseDefinition(change) });
  if (change.edit) throw new Refusal('invalid', 'That record cannot be edited.');
  refuseBadLinesQuickly(rulesOf(change.kind).schema, change.data);
  return Object.assign(change, { data: field.parseOrRefuse(rulesOf(change.kind).schema, change.data) });
}
