type Drawer = {
  openingFloat: number;
  cashSales: { total: number };
  movements: readonly { direction: 'in' | 'out'; amount: number }[];
};

export function cashMoved({ movements }: Pick<Drawer, 'movements'>, direction: 'in' | 'out'): number {
  return movements.filter((movement) => movement.direction === direction).reduce((sum, { amount }) => sum + amount, 0);
}

/** What the drawer should hold. */
export function expectedCash(drawer: Drawer): number {
  return drawer.openingFloat + drawer.cashSales.total + cashMoved(drawer, 'in') - cashMoved(drawer, 'out');
}
