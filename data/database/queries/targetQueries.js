import {revisionTable, targetTable} from '../tables';

export function createTargetQueries(execute) {
  return {
    /** Lists every target, in order of creation. */
    listTargets: () =>
      targetTable.selectRows(execute, 'ORDER BY creation_order'),

    saveTarget: target => targetTable.upsertRow(execute, target),

    /** Foreign keys delete the target's revisions, logs and slot checks with it. */
    deleteTarget: targetId =>
      targetTable.deleteRows(execute, 'WHERE id = ?', [targetId]),

    listRevisions: () =>
      revisionTable.selectRows(execute, 'ORDER BY target_id, effective_date'),

    async replaceRevisions(targetId, revisions) {
      await revisionTable.deleteRows(execute, 'WHERE target_id = ?', [
        targetId,
      ]);
      await revisionTable.insertRows(execute, revisions);
    },
  };
}
