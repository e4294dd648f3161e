import { isOpenFoodFactsProduct, type Food } from '../../domain/records/food';
import { PRIORS } from './priors';
import { addEntry, createSearchIndex } from './searchIndex';
import { calculateStemWeights } from './stemWeights';

/** The foods of the database, indexed in memory and updated one food at a time. */
export class SavedFoodIndex {
  readonly index = createSearchIndex();
  private readonly foods: Food[] = [];
  private readonly itemIndexesById = new Map<string, number>();
  private recencyRanksById = new Map<string, number>();

  getFood(itemIndex: number): Food | undefined {
    return this.foods[itemIndex];
  }

  findItemIndex(id: string): number | undefined {
    return this.itemIndexesById.get(id);
  }

  saveFood(food: Food): void {
    let itemIndex = this.itemIndexesById.get(food.id);
    const indexedFood = itemIndex === undefined ? undefined : this.foods[itemIndex];
    const hasSameText = indexedFood?.name === food.name && indexedFood.brand === food.brand;
    if (itemIndex === undefined || !hasSameText) {
      this.removeFood(food.id);
      itemIndex = this.foods.length;
      this.itemIndexesById.set(food.id, itemIndex);
      addEntry(this.index, itemIndex, calculateStemWeights(food.name, { brand: food.brand ?? '' }));
    }
    this.foods[itemIndex] = food;
    this.updatePrior(food.id);
  }

  /** The food's postings stay in the index; a prior of 0 keeps them out of every result. */
  removeFood(id: string): void {
    const itemIndex = this.itemIndexesById.get(id);
    if (itemIndex === undefined) return;
    this.index.priors[itemIndex] = 0;
    this.itemIndexesById.delete(id);
  }

  /** `foodIds` starts with the food that was logged last. */
  setRecentFoodIds(foodIds: readonly string[]): void {
    const previousFoodIds = [...this.recencyRanksById.keys()];
    this.recencyRanksById = new Map(foodIds.map((id, rank) => [id, rank]));
    [...previousFoodIds, ...foodIds].forEach((id) => this.updatePrior(id));
  }

  private updatePrior(id: string): void {
    const itemIndex = this.itemIndexesById.get(id);
    if (itemIndex === undefined) return;
    const food = this.foods[itemIndex];
    if (food) this.index.priors[itemIndex] = calculatePrior(food, this.recencyRanksById.get(id));
  }
}

function calculatePrior(food: Food, recencyRank: number | undefined): number {
  if (recencyRank !== undefined) {
    return PRIORS.personal + Math.max(1, PRIORS.maxRecencyBonus - recencyRank);
  }
  const isOwnFood = food.source !== 'database' || isOpenFoodFactsProduct(food);
  return isOwnFood || food.favourite ? PRIORS.personal : PRIORS.usedBefore;
}
