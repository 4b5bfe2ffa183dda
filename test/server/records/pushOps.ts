import { requireMembership } from '../accounts/memberships';
import { OpError } from '../errors';
import type { ServerState } from '../state';
import { COLLECTION_BY_ENTITY, type Schemas } from '../types';
import { parseInput } from '../validation';
import { createRecord } from './createRecord';
import { deleteRecord } from './deleteRecord';
import type { OpContext } from './opContext';
import { presentRow } from './policy';
import type { Row } from './recordStore';
import { updateRecord } from './updateRecord';

type OpResult = Schemas['OpResult'];

function getTargetRow({ records, op }: OpContext): Row | undefined {
  return records.getRow(COLLECTION_BY_ENTITY[op.entity], op.entityId);
}

function applyOp(context: OpContext): void {
  const { state, organisation, userId, op } = context;
  const opKey = `${userId}:${op.id}`;
  if (organisation.appliedOpKeys.has(opKey)) return;
  if (state.switches.getInjectedOpStatus?.(op)) throw new OpError('error', 'Injected fault.');

  const row = getTargetRow(context);
  if (op.op === 'delete') deleteRecord(context, row);
  else if (!row) createRecord(context);
  else if (row.isDeleted) throw new OpError('gone', 'This was deleted.');
  else updateRecord(context);
  organisation.appliedOpKeys.add(opKey);
}

function getCurrentRecord(context: OpContext): OpResult['record'] {
  const row = getTargetRow(context);
  return row && (presentRow(row, context.role) as OpResult['record']);
}

function evaluateOp(context: OpContext): OpResult {
  const opId = context.op.id;
  try {
    applyOp(context);
    return { opId, status: 'applied', record: getCurrentRecord(context) };
  } catch (error) {
    if (!(error instanceof OpError)) throw error;
    const record = error.status === 'superseded' ? getCurrentRecord(context) : undefined;
    return { opId, status: error.status, message: error.message, record };
  }
}

function haltsBatch(context: OpContext, { status }: OpResult): boolean {
  const isRejectedCreate =
    status !== 'applied' && context.op.op === 'upsert' && !getTargetRow(context);
  return status === 'error' || status === 'blobMissing' || isRejectedCreate;
}

export function pushOps(state: ServerState, userId: string, body: unknown): Schemas['PushResult'] {
  const { orgId, ops } = parseInput('PushRequest', body);
  const { organisation, role } = requireMembership(state, userId, orgId);
  const results: OpResult[] = [];
  let isHalted = false;
  for (const op of ops) {
    const context = { state, organisation, records: organisation.records, userId, role, op };
    const result: OpResult = isHalted ? { opId: op.id, status: 'skipped' } : evaluateOp(context);
    isHalted ||= haltsBatch(context, result);
    results.push(result);
  }
  return { results };
}
