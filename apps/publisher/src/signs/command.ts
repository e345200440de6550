import { Option, type Command } from 'commander';
import { formatCount } from '../cli/format';
import type { PaperSize } from './sign-styles';

interface SignsCommandOptions {
  url: string;
  to: string;
  size: PaperSize;
  trail?: string;
}

async function runSigns(
  contentDirectory: string,
  { url, to, size, trail }: SignsCommandOptions,
): Promise<void> {
  const { writeSigns } = await import('./write-signs');
  const signs = await writeSigns({
    contentDirectory,
    publicUrl: url,
    outputPath: to,
    paperSize: size,
    slug: trail,
  });
  console.log(
    `Wrote ${formatCount(signs.length, `${size} sign`)} to ${to}. Open it in a browser to print it or save a PDF.`,
  );
  console.log(`Scan one before you print them all. The first opens ${signs[0]?.url}`);
}

export function registerSignsCommand(program: Command): void {
  program
    .command('signs')
    .description("make printable signs whose QR codes open each place's page")
    .argument('<dir>', 'the content folder')
    .requiredOption('--url <address>', "the guide's public address, such as https://trails.example.org")
    .option('--to <file>', 'the HTML file to write', 'signs.html')
    .addOption(new Option('--size <paper>', 'the paper size').choices(['A4', 'A5']).default('A5'))
    .option('--trail <slug>', 'make the signs of this trail only')
    .action(runSigns);
}
