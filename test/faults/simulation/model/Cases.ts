export type Case<Subject> = { kind: string; subject: Subject; isOpen: boolean };

/** What the operator should have been told. A subject has at most one case of a kind, ever. */
export class Cases<Subject> {
  readonly all: Case<Subject>[] = [];

  open(kind: string, subject: Subject) {
    if (!this.find(kind, subject)) this.all.push({ kind, subject, isOpen: true });
  }

  close(kind: string, subject: Subject) {
    const found = this.find(kind, subject);
    if (found) found.isOpen = false;
  }

  stillOpen() {
    return this.all.filter(({ isOpen }) => isOpen);
  }

  private find(kind: string, subject: Subject) {
    return this.all.find((one) => one.kind === kind && one.subject === subject);
  }
}
