import { DATE_SOURCE, SHORT_RANGE_SOURCE } from "../values/parseDates";
import { SPACED_FIGURE_PATTERN } from "../values/parseFigures";
import { mergeCells, sliceCell } from "./cells";

const TIME_SOURCE = "\\d{1,2}:\\d\\d(?::\\d\\d)? ?[ap]\\.?m?\\b\\.?";
const DURATION_SOURCE = "\\d+ ?h(?:rs?)? ?\\d+ ?m(?:ins?)?";
const SIGN_SOURCE = "\\(?(?:(?<![a-z\\d])[-−–+] ?|[-−–](?=\\$))?(?:\\$ ?[-−(]?)?\\**";
// Letters between digits are misread digits; they stay in the figure and make it unparsable.
const DIGITS_SOURCE =
  "(?:\\d|(?<![a-z\\d.])\\.(?=\\d+(?![\\d.,]))|(?<![a-z])(?:S?[OIlB]|S)(?=[\\d,]*\\.[\\dO]))" +
  "(?:\\d|[.,:](?=\\d)|\\. (?=\\d\\d(?![\\d.,]))|, (?=\\d{3}\\.)" +
  "|[.,]?(?!x|at|of|on)[a-z?]{1,2}(?=[.,]?\\d)|(?<=\\.\\d)[OISBl]\\b|O*\\.[OISBl]{2}\\b)*";
const FIGURE_SOURCE = `${SIGN_SOURCE}${DIGITS_SOURCE}(?: ?%)?(?:\\)|-(?!\\S))?\\**`;
const TOKEN_PATTERN = new RegExp(
  `(${SHORT_RANGE_SOURCE}|${DATE_SOURCE})|(${TIME_SOURCE})|(${DURATION_SOURCE})` +
    `|(?![-–( ]+(?:${DATE_SOURCE}|${TIME_SOURCE}))${FIGURE_SOURCE}`,
  "gi",
);

const ROLE_SUFFIXES = [
  { role: "rate", pattern: /^ ?(\/ ?|per ?|an )(hour|hr|h)\b/i },
  { role: "hours", pattern: /^ ?(hours?|hrs?|h)(?![a-z:])|^ ?(hours|hrs)(?=x|at)/i },
  { role: "yearToDate", pattern: /^ ?(ytd|year.?to.?date)\)?$/i },
  { role: "basis", pattern: /^ ?(sales ?)?[x×@](?![a-z])/i },
];
const ROLE_PREFIXES = [
  { role: "rate", pattern: /([×@]|(?<![a-z])(x|at)) ?$/i },
  { role: "basis", pattern: /(?<![a-z])(of|on) ?$/i },
];
const CONNECTOR_PATTERN = /^[^a-z#]*(x|at|of|on|n\/a|usd|(in )?sales\))?[^a-z#]*$/i;

function describeFigure(match, textBefore, textAfter) {
  const [figureText, , , durationText] = match;
  const suffixRule = ROLE_SUFFIXES.find(({ pattern }) => pattern.test(textAfter));
  const isHoursAfterMoney = suffixRule?.role === "hours" && figureText.includes("$");
  if (suffixRule && !isHoursAfterMoney) {
    return { role: suffixRule.role, suffixLength: suffixRule.pattern.exec(textAfter)[0].length };
  }
  if (figureText.includes("%")) return { role: "rate" };
  if (durationText) return { role: "hours" };

  // An integer among words belongs to them: "401(k)", "Tier 2 commission", "Suite 107".
  const isInteger = !/\$|[.,:] ?[\dO]/.test(figureText);
  const touchesWords = /[a-z#-]$/i.test(textBefore) || /^(\S| ?[-(]? ?[a-z])/i.test(textAfter);
  if (isInteger && (touchesWords || /[a-z]/i.test(figureText))) return null;
  return { role: ROLE_PREFIXES.find(({ pattern }) => pattern.test(textBefore))?.role ?? null };
}

// Returns {type, start, end} for each run of `text`.
function findRuns(text) {
  if (SPACED_FIGURE_PATTERN.test(text)) return [{ type: "figure", start: 0, end: text.length }];
  const runs = [];
  let textStart = 0;
  const addTextRun = (end) => {
    const isWholePhrase = textStart === 0 && end === text.length;
    const isMeaningful = isWholePhrase && /^(%|on|at)$/i.test(text);
    if (isMeaningful || !CONNECTOR_PATTERN.test(text.slice(textStart, end))) {
      runs.push({ type: "text", start: textStart, end });
    }
  };

  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [token, dateText, timeText] = match;
    const [start, end] = [match.index, match.index + token.length];
    const type = (dateText && "date") || (timeText && "time") || "figure";
    const figure =
      type === "figure" ? describeFigure(match, text.slice(textStart, start), text.slice(end)) : {};
    if (!figure) continue;
    addTextRun(start);
    const isInline = runs.some((run) => run.type === "text");
    runs.push({ type, start, end, role: figure.role, isInline });
    textStart = end + (figure.suffixLength ?? 0);
  }
  addTextRun(text.length);
  return runs;
}

// Joins adjacent `boxes` into a phrase, and splits that into its words, figures, dates and times.
export function splitPhrase(boxes) {
  const phrase = mergeCells(boxes);
  const cells = findRuns(phrase.text).map(({ start, end, ...properties }) => {
    const slices = [];
    let boxStart = 0;
    for (const box of boxes) {
      const startFraction = Math.max(0, (start - boxStart) / box.text.length);
      const endFraction = Math.min(1, (end - boxStart) / box.text.length);
      if (startFraction < endFraction) slices.push(sliceCell(box, startFraction, endFraction));
      boxStart += box.text.length + 1;
    }
    const text = phrase.text.slice(start, end).trim();
    const label = text.replace(/^[\s.:·•|)]+|[\s.:·•|(@-]+$/g, "");
    return {
      ...mergeCells(slices),
      ...properties,
      text: properties.type === "text" ? label : text,
    };
  });
  return { ...phrase, cells };
}
