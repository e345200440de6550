import type { Command } from 'commander';

async function runInit(contentDirectory: string): Promise<void> {
  const { createGuide } = await import('./create-guide');
  await createGuide(contentDirectory);
  const argument = /^[\w./-]+$/.test(contentDirectory) ? contentDirectory : `"${contentDirectory}"`;
  console.log(`Made ${contentDirectory}, with an example trail. Give the guide its name in guide.yaml, then:

  Add your trail  npm run trails -- import route.gpx places.xlsx --into ${argument} --trail my-trail
  Preview it      npm run dev -- --content ${argument}
  Publish it      npm run trails -- publish ${argument} --to site

Delete the folder trails/example once you have a trail of your own.`);
}

export function registerInitCommand(program: Command): void {
  program
    .command('init')
    .description('make a content folder with a commented example trail')
    .argument('<dir>', 'a new or empty folder')
    .action(runInit);
}
