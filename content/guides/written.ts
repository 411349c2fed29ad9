import type { Assistant, Guide, Topic } from '@domain/assistants/guide';
import { recipes as allRecipes } from '../recipes';
import { recipeLink, sourceLink, toolLink } from './links';
import { arrival } from './topics/arrival';
import { asylum } from './topics/asylum';
import { baggage } from './topics/baggage';
import { civicsTest } from './topics/civicsTest';
import { court } from './topics/court';
import { dignity } from './topics/dignity';
import { entry } from './topics/entry';
import { health } from './topics/health';
import { help } from './topics/help';
import { makingDo } from './topics/makingDo';
import { naturalization } from './topics/naturalization';
import { records } from './topics/records';
import { residence } from './topics/residence';
import { spain } from './topics/spain';
import { techniques } from './topics/techniques';
import { uscis } from './topics/uscis';

const TOPICS = [
  dignity,
  naturalization,
  civicsTest,
  help,
  residence,
  asylum,
  court,
  uscis,
  entry,
  records,
  spain,
  health,
  baggage,
  arrival,
  techniques,
  makingDo,
];

function linkToRecipe(id: string) {
  const recipe = allRecipes.find((candidate) => candidate.id === id);
  if (!recipe) throw new Error(`content/recipes has no recipe "${id}"`);
  return recipeLink(recipe);
}

function guidesOf({ title, guides, ...shared }: Topic): Guide[] {
  return guides.map(({ sources = [], tools = [], recipes = [], ...guide }) => ({
    ...shared,
    ...guide,
    topic: title,
    links: [...sources.map(sourceLink), ...tools.map(toolLink), ...recipes.map(linkToRecipe)],
  }));
}

/** The guides that people browse and staff correct. */
export const WRITTEN_GUIDES: readonly Guide[] = TOPICS.flatMap(guidesOf);

export const STARTERS: Record<Assistant, string[]> = {
  migration: ['i220a-residence', 'court-case-status', 'asylum-deadline', 'detained'],
  dignity: ['dignity-overview', 'dignity-status', 'dignity-requirements', 'dignity-fraud'],
  cooking: ['soften-beans', 'sofrito', 'what-to-cook', 'keeping-food'],
  customs: ['customs-food-medicine', 'customs-phones', 'customs-dviajeros', 'customs-cash'],
  citizenship: ['n400-requirements', 'n400-fee', 'test-version', 'test-english-waiver'],
};
