/** Something for the developer to put right. Its message says how, so it is shown without a stack. */
export class SetupProblem extends Error {}
