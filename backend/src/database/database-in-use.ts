import { OperatorError } from '../common/operator-error';

/** Another process has the database, and this one cannot share it. */
export class DatabaseInUse extends OperatorError {}
