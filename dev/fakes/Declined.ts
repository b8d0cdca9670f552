/** A fake's "no" to whoever drives it, such as what a banking app would tell the payer instead of paying. */
export class Declined extends Error {}
