import type { AppContext } from '../context.js';

/** A subcommand of `npm run operator`. */
export interface OperatorCommand {
  name: string;
  /** Names of the required positional arguments, as shown in the usage text. */
  parameterNames: string[];
  summary: string;
  /** Returns the text to print. Throws `SetupError` for an argument that the operator must correct. */
  run(context: AppContext, commandArguments: string[]): Promise<string>;
}
