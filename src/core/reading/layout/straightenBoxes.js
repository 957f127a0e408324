import { sumBy } from "../../../helpers/collections";
import { rotatePoint } from "../pageGeometry";

const RADIANS_PER_DEGREE = Math.PI / 180;
const TILT_SEARCH = { limit: 15 * RADIANS_PER_DEGREE, stepCount: 75 };
// Keystone is the change of slope across the text, from a camera that is not parallel to the page.
const ROW_SEARCHES = {
  slope: { limit: 3.6 * RADIANS_PER_DEGREE, stepCount: 12 },
  keystone: { limit: 0.18, stepCount: 9 },
};
const COLUMN_SEARCHES = {
  slope: { limit: 4.8 * RADIANS_PER_DEGREE, stepCount: 4 },
  keystone: { limit: 0.18, stepCount: 3 },
};
// In text heights.
const ALIGNMENT_TOLERANCE = 0.35;
// A correction at the search limit must beat no correction by this share of the score.
const CORRECTION_PENALTY = 0.1;
const MAX_SAMPLED_BOXES = 400;

// Counts the pairs of nearly equal `coordinates`, weighted by their closeness.
function scoreAlignment(coordinates, tolerance) {
  const sorted = new Float64Array(coordinates).sort();
  let score = 0;
  for (let first = 0; first < sorted.length; first += 1) {
    for (let second = first + 1; sorted[second] - sorted[first] < tolerance; second += 1) {
      score += 1 - (sorted[second] - sorted[first]) / tolerance;
    }
  }
  return score;
}

function findBestParameter({ limit, stepCount }, getScore) {
  let best = { value: 0, score: getScore(0) };
  for (let step = -stepCount; step <= stepCount; step += 1) {
    const value = (limit * step) / stepCount;
    const score = getScore(value) * (1 - (CORRECTION_PENALTY * Math.abs(step)) / stepCount);
    if (score > best.score) best = { value, score };
  }
  return best;
}

// Returns [slope, keystone]. The best value of each depends on the other, so all pairs are tried.
function fitParameters(searches, getScore) {
  const fitSlope = (keystone) =>
    findBestParameter(searches.slope, (slope) => getScore(slope, keystone));
  const keystone = findBestParameter(searches.keystone, (value) => fitSlope(value).score).value;
  return [fitSlope(keystone).value, keystone];
}

function getTolerance(boxes) {
  const heights = boxes.map((box) => box.h).sort((first, second) => first - second);
  return heights[Math.floor(heights.length / 4)] * ALIGNMENT_TOLERANCE;
}

// Returns {x, y, w, h} with x and y at each box's center, relative to the mean of all centers.
function centerBoxes(bboxes) {
  const meanX = sumBy(bboxes, ({ x, w }) => x + w / 2) / bboxes.length;
  const meanY = sumBy(bboxes, ({ y, h }) => y + h / 2) / bboxes.length;
  return bboxes.map(({ x, y, w, h }) => ({ x: x + w / 2 - meanX, y: y + h / 2 - meanY, w, h }));
}

// Bounds the cost of the searches on a dense page.
function sampleBoxes(boxes) {
  return [...boxes].sort((first, second) => second.w - first.w).slice(0, MAX_SAMPLED_BOXES);
}

function scoreColumns(boxes, getX, tolerance) {
  const leftEdges = boxes.map((box) => getX(box) - box.w / 2);
  const rightEdges = boxes.map((box) => getX(box) + box.w / 2);
  return scoreAlignment(leftEdges, tolerance) + scoreAlignment(rightEdges, tolerance);
}

// Returns the clockwise tilt of the text in radians. `bboxes` are axis-aligned, in pixels.
export function estimateTilt(bboxes) {
  if (bboxes.length < 4) return 0;
  const boxes = sampleBoxes(centerBoxes(bboxes));
  const tolerance = getTolerance(boxes);
  return findBestParameter(TILT_SEARCH, (tilt) => {
    const [cosine, sine] = [Math.cos(tilt), Math.sin(tilt)];
    const rowCoordinates = boxes.map(({ x, y }) => y * cosine - x * sine);
    // Evenly spaced rows also line up when shifted by a whole row; the columns do not.
    const columnScore = scoreColumns(boxes, ({ x, y }) => x * cosine + y * sine, tolerance * 3);
    return (1 + scoreAlignment(rowCoordinates, tolerance)) * Math.sqrt(1 + columnScore);
  }).value;
}

function removeTilt(box, tilt) {
  const [cosine, sine] = [Math.cos(tilt), Math.abs(Math.sin(tilt))];
  const determinant = cosine ** 2 - sine ** 2;
  const w = (box.w * cosine - box.h * sine) / determinant;
  const h = (box.h * cosine - box.w * sine) / determinant;
  return { ...rotatePoint(box, -tilt), w: Math.max(w, box.w / 2), h: Math.max(h, box.h / 4) };
}

function removePerspective(boxes) {
  const tolerance = getTolerance(boxes);
  const sample = sampleBoxes(boxes);
  const extent = 2 * Math.max(1, ...boxes.map(({ x, y }) => Math.hypot(x, y)));
  const getY = ({ x, y }, slope, keystone) => y - x * (slope + (keystone * y) / extent);
  const getX = ({ x, y }, shear, keystone) => x - y * (shear + (keystone * x) / extent);

  const rowParameters = fitParameters(ROW_SEARCHES, (slope, keystone) => {
    const rowCoordinates = sample.map((box) => getY(box, slope, keystone));
    return scoreAlignment(rowCoordinates, tolerance);
  });
  const columnParameters = fitParameters(COLUMN_SEARCHES, (shear, keystone) =>
    scoreColumns(sample, (box) => getX(box, shear, keystone), tolerance * 2),
  );
  return boxes.map((box) => ({
    ...box,
    x: getX(box, ...columnParameters),
    y: getY(box, ...rowParameters),
  }));
}

// Adds {left, right, centerY, height} to each text box, in pixels of the straightened page.
export function straightenBoxes({ textBoxes, width, height }) {
  const boxes = textBoxes.filter(({ text, bbox }) => text.trim() && bbox.w > 0 && bbox.h > 0);
  if (boxes.length === 0) return [];
  const pixelBoxes = boxes.map(({ bbox }) => ({
    x: bbox.x * width,
    y: bbox.y * height,
    w: bbox.w * width,
    h: bbox.h * height,
  }));
  const tilt = estimateTilt(pixelBoxes);
  const uprightBoxes = centerBoxes(pixelBoxes).map((box) => removeTilt(box, tilt));
  return removePerspective(uprightBoxes).map(({ x, y, w, h }, index) => ({
    ...boxes[index],
    left: x - w / 2,
    right: x + w / 2,
    centerY: y,
    height: h,
  }));
}
