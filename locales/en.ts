import account from './parts/account.json';
import core from './parts/core.json';
import files from './parts/files.json';
import inspections from './parts/inspections.json';
import outputs from './parts/outputs.json';
import panel from './parts/panel.json';
import reports from './parts/reports.json';
import server from './parts/server.json';
import shell from './parts/shell.json';

export default {
  ...core,
  ...shell,
  ...account,
  ...server,
  ...reports,
  ...panel,
  ...inspections,
  ...files,
  ...outputs,
};
