export { ledgerCsv as csv } from './ledger-csv';
export { ledgerTable } from './ledger-table';
export { ledgerXlsx as xlsx } from './ledger-xlsx';
