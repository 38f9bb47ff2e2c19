import { Parser } from 'htmlparser2';
import { isVideoFileName } from '@/domain/videoFile';
import { waitForDelay } from '../cancellation';
import { type DirectoryEntry, resolveHref } from './resolveHref';

interface Link {
  href: string;
  text: string;
  /** The exact size in bytes, if the link's row gives one. */
  sizeText?: string;
}

interface Page {
  title: string;
  links: Link[];
  hasPasswordField: boolean;
}

const CHUNK_CHARACTER_COUNT = 100_000;

// Neither pattern matches a rounded size, which always has a unit ("22K").
const NGINX_SIZE_AFTER_LINK = /^ +\d\d-\w{3}-\d{4} \d\d:\d\d +(\d+)\s*$/;
const IIS_SIZE_BEFORE_LINK = /\d:\d\d(?: [AP]M)? +(\d+) $/;

/** IIS has no fixed words in its title, which ends with the directory's path. */
const LISTING_TITLE = /^index of|^directory listing|\/$/i;
const SORT_HREF = /^\?(C=[NMS]|sort=name)/;
const PARENT_LINK_TEXT = /^\.\.\/?$|parent directory/i;

/** Returns the direct children of `directoryUrl`, or undefined if `html` is not a directory listing. */
export async function parseListing(
  html: string,
  directoryUrl: string,
  signal?: AbortSignal,
): Promise<DirectoryEntry[] | undefined> {
  const page = await parsePage(html, signal);
  const entriesByUrl = new Map<string, DirectoryEntry>();
  for (const { href, sizeText } of page.links) {
    const entry = resolveHref(href, directoryUrl);
    if (!entry) continue;
    entry.sizeBytes =
      parseSize(sizeText) ?? entriesByUrl.get(entry.url)?.sizeBytes;
    entriesByUrl.set(entry.url, entry);
  }
  const entries = [...entriesByUrl.values()];
  const hasVideo = entries.some(({ name }) => isVideoFileName(name));
  return hasVideo || hasListingMarkup(page, directoryUrl) ? entries : undefined;
}

/** A login or maintenance page that passed as an empty listing would remove every film. */
function hasListingMarkup(page: Page, directoryUrl: string): boolean {
  if (page.hasPasswordField) return false;
  return (
    LISTING_TITLE.test(page.title.trim()) ||
    page.links.some(link => isListingLink(link, directoryUrl))
  );
}

function isListingLink({ href, text }: Link, directoryUrl: string): boolean {
  const label = text.trim().normalize();
  if (SORT_HREF.test(href) || PARENT_LINK_TEXT.test(label)) return true;
  const entry = resolveHref(href, directoryUrl);
  return !!entry?.isDirectory && entry.name === label.replace(/\/$/, '');
}

function parseSize(sizeText = ''): number | undefined {
  return /^\d{1,15}$/.test(sizeText) ? Number(sizeText) : undefined;
}

/** Yields between chunks, so that a listing of several megabytes does not freeze the screen. */
async function parsePage(html: string, signal?: AbortSignal): Promise<Page> {
  const page: Page = { title: '', links: [], hasPasswordField: false };
  const parser = createPageParser(page);
  for (let offset = 0; offset < html.length; offset += CHUNK_CHARACTER_COUNT) {
    if (offset > 0) await waitForDelay(0, signal);
    parser.write(html.slice(offset, offset + CHUNK_CHARACTER_COUNT));
  }
  parser.end();
  return page;
}

/** Creates a parser that fills in `page`. */
function createPageParser(page: Page): Parser {
  let rowLink: Link | undefined;
  // The text since the last <a>, </a> or <title> tag.
  let text = '';

  function closeRow(): void {
    if (rowLink) rowLink.sizeText ??= NGINX_SIZE_AFTER_LINK.exec(text)?.[1];
    rowLink = undefined;
  }

  function openLink(href = ''): void {
    closeRow();
    const sizeText = IIS_SIZE_BEFORE_LINK.exec(text)?.[1];
    rowLink = { href, text: '', sizeText };
    page.links.push(rowLink);
    text = '';
  }

  function closeLink(): void {
    if (rowLink) rowLink.text = text;
    text = '';
  }

  return new Parser({
    onopentag(tagName, attributes) {
      if (tagName === 'a') {
        openLink(attributes.href);
      } else if (tagName === 'td' && rowLink) {
        // Caddy and rclone give the exact size as the sort key of its cell.
        rowLink.sizeText ??=
          attributes['data-order'] ?? attributes['data-size'];
      } else if (tagName === 'input') {
        page.hasPasswordField ||= attributes.type?.toLowerCase() === 'password';
      } else if (tagName === 'title') {
        text = '';
      }
    },
    ontext(chunk) {
      text += chunk;
    },
    onclosetag(tagName) {
      if (tagName === 'a') closeLink();
      else if (tagName === 'tr' || tagName === 'pre') closeRow();
      else if (tagName === 'title') page.title ||= text;
    },
  });
}
