import { createBundledCatalog } from "@/db/bundledCatalog";
import { listServings } from "@/domain/portion";
import { getCorrectedFood } from "@/domain/savedFood";
import { createFakeFoodSource } from "@dev/fakes/createFakeFoodSource";
import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "@dev/fakes/sampleProducts";
import { buildFood, createTestId } from "@test/helpers/builders";
import { createTestJournal, openCatalogConnection } from "@test/helpers/databases";

import { createFoodService } from "./FoodService";

async function createService(networkMode = "online") {
  const { journal } = await createTestJournal();
  const foodSource = createFakeFoodSource(networkMode);
  const bundledCatalog = createBundledCatalog(openCatalogConnection());
  const service = createFoodService({
    journal,
    bundledCatalog,
    foodSource,
    createId: createTestId,
  });
  return { service, foodSource };
}

async function saveManualFood(service, fields) {
  const food = await service.resolveManualFood({
    name: "Corner roll",
    fiberG: 3,
    barcode: null,
    ...fields,
  });
  await service.saveFood(food);
  return food;
}

afterEach(() => jest.useRealTimers());

describe("searchLocal", () => {
  it("finds a medium banana with its fiber while offline", async () => {
    const { service } = await createService("offline");

    const [{ food }] = (await service.searchLocal("banana", "catalog")).bundledFoods;

    expect(food.name).toBe("Banana");
    expect(listServings(food)[0]).toMatchObject({
      label: "1 medium",
      fiberG: expect.closeTo(3.1, 1),
    });
  });

  it("lists a saved food once, among the user's foods", async () => {
    const { service } = await createService();
    const [{ food: banana }] = (await service.searchLocal("banana", "catalog")).bundledFoods;
    await service.saveFood(banana);

    const { userFoods, bundledFoods } = await service.searchLocal("banana", "catalog");

    expect(userFoods.map(({ food }) => food.id)).toEqual([banana.id]);
    expect(bundledFoods.map(({ food }) => food.id)).not.toContain(banana.id);
  });

  it("finds a manual food by its name", async () => {
    const { service } = await createService();
    const food = await saveManualFood(service, { name: "Nan's 'best' loaf; 100%" });

    expect((await service.searchLocal("nans loaf", "catalog")).userFoods[0].food).toEqual(food);
  });

  it("searches only saved restaurant foods in the restaurant scope", async () => {
    const { service } = await createService();
    const chili = buildFood({ name: "Bean chili", source: "restaurant" });
    await service.saveFood(chili);
    await service.saveFood(buildFood({ name: "Bean salad" }));

    const { userFoods, bundledFoods } = await service.searchLocal("bean", "restaurants");

    expect([...userFoods, ...bundledFoods].map(({ food }) => food)).toEqual([chili]);
  });
});

describe("searchRemote", () => {
  it.each(["offline", "error"])("reports network mode %s as offline", async (networkMode) => {
    const { service } = await createService(networkMode);

    expect(await service.searchRemote("oats", "catalog")).toEqual({ status: "offline" });
  });

  it("reports offline after 8 s without an answer, and not before", async () => {
    const { service } = await createService("timeout");
    jest.useFakeTimers();
    const onOutcome = jest.fn();
    service.searchRemote("oats", "catalog").then(onOutcome);

    await jest.advanceTimersByTimeAsync(7999);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onOutcome).toHaveBeenCalledWith({ status: "offline" });
  });

  it("reports an aborted search as cancelled", async () => {
    const { service } = await createService("timeout");
    const controller = new AbortController();

    const outcome = service.searchRemote("oats", "catalog", controller.signal);
    controller.abort();

    expect(await outcome).toEqual({ status: "cancelled" });
  });

  it("refreshes a saved food and keeps its pin and correction", async () => {
    const { service } = await createService();
    const correction = { label: "1 cup", grams: 80, fiberG: 9 };
    await service.saveFood(buildFood({ id: "c1", name: "Old name" }), {
      isPinned: true,
      correction,
    });

    const { value } = await service.searchRemote("rolled oats", "catalog");

    expect(value[0]).toMatchObject({ food: { name: "Rolled oats" }, isPinned: true, correction });
  });
});

describe("findByBarcode", () => {
  it("answers null for an unknown code", async () => {
    const { service } = await createService();

    expect(await service.findByBarcode(UNKNOWN_BARCODE)).toEqual({
      status: "answered",
      value: null,
    });
  });

  it("finds a product that was scanned before while offline", async () => {
    const { service, foodSource } = await createService();
    await service.findByBarcode(SAMPLE_BARCODES.crackers);
    foodSource.setNetworkMode("offline");

    const { value } = await service.findByBarcode(SAMPLE_BARCODES.crackers);

    expect(value.food.name).toBe("Seeded rye crackers");
  });

  it.each([
    ["042563008123", "0042563008123"],
    ["04252614", "0042100005264"],
    ["0042100005264", "04252614"],
  ])("finds a manual food saved as %s by %s while offline", async (savedCode, scannedCode) => {
    const { service } = await createService("offline");
    const food = await saveManualFood(service, { barcode: savedCode });

    expect((await service.findByBarcode(scannedCode)).value.food).toEqual(food);
  });

  it("keeps a supplied fiber value on the next scan", async () => {
    const { service } = await createService();
    const { food } = (await service.findByBarcode(SAMPLE_BARCODES.unknownFiber)).value;
    await service.saveFood(food, { correction: { ...listServings(food)[0], fiberG: 2 } });

    const { value } = await service.findByBarcode(SAMPLE_BARCODES.unknownFiber);

    expect(listServings(getCorrectedFood(value))[0].fiberG).toBeCloseTo(2);
  });
});

describe("resolveManualFood", () => {
  it("reuses the food with the same name and fiber", async () => {
    const { service } = await createService();
    const food = await saveManualFood(service, { name: "Salad" });

    expect(await saveManualFood(service, { name: "salad" })).toEqual(food);
  });

  it("keeps both foods when the fiber differs", async () => {
    const { service } = await createService();
    await saveManualFood(service, { fiberG: 3 });
    await saveManualFood(service, { fiberG: 5 });

    expect((await service.searchLocal("corner roll", "catalog")).userFoods).toHaveLength(2);
  });
});
