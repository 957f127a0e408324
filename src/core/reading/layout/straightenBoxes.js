import { sumBy } from "../../../helpers/collections";
import { rotatePoint } from "../pageGeometry";

const RADIANS_PER_DEGREE = Math.PI / 180;
const TILT_SEARCH = { limit: 15 * RADIANS_PER_DEGREE, stepCount: 75 };
const SLOPE_SEARCH = { limit: 2 * RADIANS_PER_DEGREE, stepCount: 10 };
const SHEAR_SEARCH = { limit: 5 * RADIANS_PER_DEGREE, stepCount: 15 };
// The change of slope across the whole text, caused by a camera that is not parallel to the page.
const KEYSTONE_SEARCH = { limit: 0.12, stepCount: 12 };
// In text heights.
const ALIGNMENT_TOLERANCE = 0.35;
// A correction at the search limit must beat no correction by this share of the score.
const CORRECTION_PENALTY = 0.1;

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

function scoreColumns(boxes, getX, tolerance) {
  const leftEdges = boxes.map((box) => getX(box) - box.w / 2);
  const rightEdges = boxes.map((box) => getX(box) + box.w / 2);
  return scoreAlignment(leftEdges, tolerance) + scoreAlignment(rightEdges, tolerance);
}

// Returns the clockwise tilt of the text in radians. `bboxes` are axis-aligned, in pixels.
export function estimateTilt(bboxes) {
  if (bboxes.length < 4) return 0;
  const boxes = centerBoxes(bboxes);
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
  const extent = 2 * Math.max(1, ...boxes.map(({ x, y }) => Math.hypot(x, y)));
  const getY = ({ x, y }, slope, keystone) => y - x * (slope + (keystone * y) / extent);
  const getX = ({ x, y }, shear, keystone) => x - y * (shear + (keystone * x) / extent);

  const fitParameters = (search, getScore) => {
    const fitSlope = (keystone) => findBestParameter(search, (slope) => getScore(slope, keystone));
    const initialSlope = fitSlope(0).value;
    const keystone = findBestParameter(KEYSTONE_SEARCH, (value) => getScore(initialSlope, value));
    return [fitSlope(keystone.value).value, keystone.value];
  };
  const rowParameters = fitParameters(SLOPE_SEARCH, (slope, keystone) => {
    const rowCoordinates = boxes.map((box) => getY(box, slope, keystone));
    return scoreAlignment(rowCoordinates, tolerance);
  });
  const columnParameters = fitParameters(SHEAR_SEARCH, (shear, keystone) =>
    scoreColumns(boxes, (box) => getX(box, shear, keystone), tolerance),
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
