import { valueAtRate, type Cents } from '../domain/money';
import type { Refrigerant } from '../domain/records';
import { readStock, type Stock } from './balances';
import type { Db } from './connection';
import { listRefrigerants } from './refrigerants';

export interface GasStock extends Refrigerant, Omit<Stock, 'refrigerantId'> {
  /** The stock at today's cost. Null where there is stock and no cost is set. */
  valueUsd: Cents | null;
}

const NO_STOCK = { stockLb: 0, recoveredLb: 0, supplyCylinders: 0, recoveryCylinders: 0 };

/** Every gas with what is on hand of it, most first. */
export async function listGasStock(db: Db): Promise<GasStock[]> {
  const stocks = await readStock(db);
  return (await listRefrigerants(db))
    .map(gas => {
      const stock = stocks.find(({ refrigerantId }) => refrigerantId === gas.id) ?? NO_STOCK;
      const isUnvalued = gas.costPerLb === null && stock.stockLb !== 0;
      return {
        ...gas,
        ...stock,
        valueUsd: isUnvalued ? null : valueAtRate(stock.stockLb, gas.costPerLb ?? 0),
      };
    })
    .sort((a, b) => b.stockLb - a.stockLb || b.recoveredLb - a.recoveredLb);
}
