import { Banner, Button, Sheet } from "@mantel/ui";
import { type ComponentProps, type ReactElement, useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import type { ScreenProps } from "../../common/navigation";
import { DeletedScreen } from "../../common/StackScreen";
import { commonStrings } from "../../common/strings";
import type { Barcode } from "../../platform/captureServices";
import { normalizeGtin, Scanner } from "../scanner";
import { useServices } from "../session";
import { useMutate, useRecord, useTable } from "../sync";

import { useAdditionContext } from "./hooks";
import { ItemForm } from "./ItemForm";
import { editRow, findProductName, type ListEntry, nameProduct, planAddition } from "./listChanges";
import { strings } from "./strings";

const { scanner } = strings;

/** Stays open after each product, so that a whole shelf can be scanned. */
export function ProductScannerScreen({ route, navigation }: ScreenProps<"ProductScanner">): ReactElement {
  const { listId } = route.params;
  const { haptics } = useServices();
  const mutate = useMutate();
  const getContext = useAdditionContext();
  const list = useRecord("list", listId);
  const products = useTable("product_code");
  const [product, setProduct] = useState<{ barcode: string; knownName?: string }>();
  const [result, setResult] = useState<ComponentProps<typeof Banner>>();

  function showResult(banner: ComponentProps<typeof Banner>): void {
    AccessibilityInfo.announceForAccessibility(banner.title);
    setResult(banner);
  }

  function handleScan({ type, value }: Barcode): void {
    const barcode = normalizeGtin(value, type);
    if (barcode === null) {
      showResult({ tone: "warning", icon: "warning", title: scanner.unreadable });
      return;
    }
    haptics.playLightImpact();
    setResult(undefined);
    setProduct({ barcode, knownName: findProductName(products, barcode) });
  }

  function addProduct(barcode: string, entry: ListEntry): void {
    const { changes, duplicates } = planAddition(listId, [{ ...entry, barcode }], getContext());
    const openRow = duplicates[0]?.row;
    mutate([
      ...(entry.name === product?.knownName ? [] : [nameProduct(barcode, entry.name)]),
      ...(openRow && entry.quantity ? editRow(openRow, entry) : changes),
    ]);
    Keyboard.dismiss();
    setProduct(undefined);
    const describeDuplicate = (name: string): string =>
      entry.quantity ? scanner.quantityChanged(name, entry.quantity) : strings.addBar.duplicate(name);
    const title = openRow ? describeDuplicate(openRow.name) : scanner.added(entry.name);
    showResult({ tone: "secondary", icon: "checkmark-circle", title, message: scanner.scanNext });
  }

  if (!list) {
    return <DeletedScreen />;
  }
  return (
    <>
      <Scanner
        title={scanner.title}
        hint={scanner.hint}
        formats="products"
        isPaused={product !== undefined}
        onScan={handleScan}
        onClose={navigation.goBack}
      >
        {result ? (
          <>
            <Banner {...result} />
            <Button label={commonStrings.done} onPress={() => navigation.goBack()} />
          </>
        ) : null}
      </Scanner>
      {product ? (
        <Sheet
          title={product.knownName ? scanner.knownProduct : scanner.newProduct}
          onClose={() => setProduct(undefined)}
        >
          <ItemForm
            entry={{ name: product.knownName ?? "", quantity: null }}
            nameLabel={scanner.name}
            hint={product.knownName ? scanner.knownProductHint : scanner.newProductHint}
            submitLabel={scanner.add}
            onSubmit={(entry) => addProduct(product.barcode, entry)}
          />
        </Sheet>
      ) : null}
    </>
  );
}
