import { insert, type Command } from './commands/edits';
import type { Dataset } from './dataset';
import { compareKeys } from './order';
import type { Finding, FindingTemplate } from './records';
import { fold, matcher } from './search';

/** What a template and a finding have in common, under the finding's names. */
export type TemplateFields = Partial<Pick<Finding, 'description' | 'riskLevelId' | 'location' | 'action'>>;

const folded = new WeakMap<FindingTemplate, string>();

function wordsOf(template: FindingTemplate): string {
  let words = folded.get(template);
  if (words === undefined) folded.set(template, (words = fold([template.text, ...template.tags].join(' '))));
  return words;
}

/** The templates whose text and tags hold every word of the query: most used first, then by text. */
export function searchTemplates(data: Dataset, query: string): FindingTemplate[] {
  const templates = data.all('findingTemplate');
  const index = data.memo('templates', [templates], () =>
    templates
      .map((template) => ({ template, words: wordsOf(template) }))
      .sort((a, b) => b.template.useCount - a.template.useCount || compareKeys(a.words, b.words)),
  );
  const matches = matcher(query);
  return index.filter(({ words }) => matches(words)).map(({ template }) => template);
}

/** Tags from a list typed with any script's commas, each once. */
export function splitTags(typed: string): string[] {
  const tags = typed.split(/[,;،؛、，；\n]/).map((tag) => tag.trim());
  return [...new Map(tags.filter(Boolean).map((tag) => [tag.toLowerCase(), tag])).values()];
}

/** What a new finding takes from the template. */
export function prefillOf(data: Dataset, template: FindingTemplate): TemplateFields {
  const level = data.get('riskLevel', template.riskLevelId);
  const { text, location = '', action = '' } = template;
  return { description: text, location, action, ...(level && { riskLevelId: level.id }) };
}

/** Adds the finding as a template, unless the library holds the same one already. */
export const saveToLibrary =
  ({ description = '', riskLevelId, location = '', action = '' }: TemplateFields): Command =>
  (data, context) => {
    const fields = {
      text: description.trim(),
      riskLevelId: data.get('riskLevel', riskLevelId)?.id ?? null,
      location: location.trim(),
      action: action.trim(),
    };
    const held = data
      .all('findingTemplate')
      .some(
        (template) =>
          template.text === fields.text &&
          (template.riskLevelId ?? null) === fields.riskLevelId &&
          (template.location ?? '') === fields.location &&
          (template.action ?? '') === fields.action,
      );
    return held ? [] : [insert('findingTemplate', context.newId(), fields, context)];
  };
