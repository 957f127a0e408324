// Pointer input on a document page. Points and boxes are in page fractions.
export const getPageImage = (app) => app.getRole("img", /^Page \d+ of the document/);
export const getCenter = ({ x, y, w, h }) => ({ x: x + w / 2, y: y + h / 2 });

async function convertToScreenPoint(app, point) {
  const { x, y, width, height } = await getPageImage(app).boundingBox();
  return { x: x + point.x * width, y: y + point.y * height };
}

export async function clickOnPage(app, bbox) {
  const { x, y } = await convertToScreenPoint(app, getCenter(bbox));
  await app.page.mouse.click(x, y);
}

export async function dragWithMouse(app, fromPoint, toPoint) {
  const [from, to] = [
    await convertToScreenPoint(app, fromPoint),
    await convertToScreenPoint(app, toPoint),
  ];
  const { mouse } = app.page;
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 8 });
  await mouse.up();
}

export async function dragWithFinger(app, fromPoint, toPoint) {
  const [from, to] = [
    await convertToScreenPoint(app, fromPoint),
    await convertToScreenPoint(app, toPoint),
  ];
  const midpoint = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  const session = await app.page.context().newCDPSession(app.page);
  for (const [type, touchPoints] of [
    ["touchStart", [from]],
    ["touchMove", [midpoint]],
    ["touchMove", [to]],
    ["touchEnd", []],
  ]) {
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}

export function drawBox(app, { x, y, w, h }, dragPointer = dragWithMouse) {
  return dragPointer(app, { x, y }, { x: x + w, y: y + h });
}
