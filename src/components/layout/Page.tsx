import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { FormScrollView } from "./FormScrollView";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

interface PageProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: a title, a back button and a scrolling column of blocks. */
export function Page({ title, footer, children }: PageProps) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title={title} exit="back" onExit={() => navigation.goBack()} />}
      footer={footer}
    >
      <FormScrollView>{children}</FormScrollView>
    </Screen>
  );
}
