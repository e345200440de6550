import { LANGUAGES, type Localized } from '@trails/content';
import { checkUniqueIds } from '../check/check-ids';
import { formatProblems } from '../check/format-problems';
import { UserError } from '../cli/user-error';
import { ContentReader } from '../source/content-reader';
import type { Problem } from '../source/problem';
import { readContentFiles, type ParsedPoint } from '../source/read-content-files';

export interface Sign {
  guideName: Localized;
  trailTitle: Localized;
  title: Localized;
  /** The number on the point's pin in the app. */
  number: number;
  url: string;
}

/** Returns the origin of `publicUrl`. A sign cannot be corrected once printed, so anything more is refused. */
function parseOrigin(publicUrl: string): string {
  const url = URL.canParse(publicUrl) ? new URL(publicUrl) : undefined;
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new UserError(
      `"${publicUrl}" is not a web address. Write it in full, like https://trails.example.org.`,
    );
  }
  if (url.href !== `${url.origin}/`) {
    throw new UserError(`The guide is served from the root of its address. Write only ${url.origin}.`);
  }
  return url.origin;
}

function checkTitle({ data, location }: ParsedPoint, allowMissingTranslations: boolean): void {
  const translationCount = LANGUAGES.filter((language) => data.title[language]).length;
  if (translationCount >= (allowMissingTranslations ? 1 : LANGUAGES.length)) return;
  location.getChild('title').reportError({
    code: 'missing-translation',
    message: 'A sign needs the title in Welsh and in English.',
    fix: 'Write "title: { cy: …, en: … }".',
  });
}

/** Lists a sign for each point of each walk, or of the walk `slug`. At-home points have no place to stand. */
export function listSigns(contentDirectory: string, publicUrl: string, slug?: string): Sign[] {
  const origin = parseOrigin(publicUrl);
  const problems: Problem[] = [];
  const { guide, trails } = readContentFiles(new ContentReader(contentDirectory), problems);
  const walks = trails.filter((trail) => trail.data.kind === 'walk');
  const selectedWalks = walks.filter((walk) => slug === undefined || walk.slug === slug);

  checkUniqueIds(
    trails.flatMap((trail) => trail.points),
    'Give the newer point another id.',
  );
  for (const point of selectedWalks.flatMap((walk) => walk.points))
    checkTitle(point, guide.data.allowMissingTranslations);
  const errors = problems.filter((problem) => problem.severity === 'error');
  if (errors.length > 0) throw new UserError(`No signs were made.\n\n${formatProblems(errors)}`);

  const signs = selectedWalks.flatMap((walk) =>
    walk.points.map((point, index) => ({
      guideName: guide.data.name,
      trailTitle: walk.data.title,
      title: point.data.title,
      number: index + 1,
      url: `${origin}/p/${point.id}`,
    })),
  );
  if (signs.length > 0) return signs;
  if (selectedWalks.length > 0 || walks.length === 0)
    throw new UserError('There is no walk with points to make signs for.');
  throw new UserError(`There is no walk "${slug}", only ${walks.map((walk) => walk.slug).join(', ')}.`);
}
