export function createCrashReportQueries(execute) {
  return {
    /** Appends `report` and drops the oldest reports beyond `capacity`. */
    async addCrashReport(report, capacity) {
      await execute('INSERT INTO crash_reports (report) VALUES (?)', [
        JSON.stringify(report),
      ]);
      await execute(
        `DELETE FROM crash_reports
         WHERE id NOT IN (SELECT id FROM crash_reports ORDER BY id DESC LIMIT ?)`,
        [capacity],
      );
    },

    async listCrashReports() {
      const rows = await execute(
        'SELECT id, report FROM crash_reports ORDER BY id',
      );
      return rows.map(row => ({id: row.id, report: JSON.parse(row.report)}));
    },

    async deleteCrashReport(id) {
      await execute('DELETE FROM crash_reports WHERE id = ?', [id]);
    },
  };
}
