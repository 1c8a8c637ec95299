import ExternalLink from "lucide-react-native/icons/external-link";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { Icon } from "@/components/illustrations/Icon";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { Column } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";

const LINKS = [
  {
    title: "USDA FoodData Central",
    subtitle: "Everyday and branded foods",
    url: "https://fdc.nal.usda.gov",
  },
  {
    title: "Open Food Facts",
    subtitle: "Packaged foods, by its contributors",
    url: "https://world.openfoodfacts.org",
  },
  {
    title: "Open Database License",
    subtitle: "ODbL, the terms of Open Food Facts",
    url: "https://opendatacommons.org/licenses/odbl/1-0/",
  },
  {
    title: "MenuStat",
    subtitle: "Restaurants, through NYC Open Data",
    url: "https://opendata.cityofnewyork.us",
  },
];

export function FoodSources() {
  const { links } = useServices();
  const showSnackbar = useShowSnackbar();
  const open = useAction((url: string) => links.openUrl(url), {
    onError: () => showSnackbar({ text: "That link couldn't be opened.", isError: true }),
  });
  return (
    <Column gap="xs">
      <ListCard>
        {LINKS.map(({ title, subtitle, url }) => (
          <ListRow
            key={url}
            role="link"
            label={`${title}, ${subtitle}`}
            title={title}
            subtitle={subtitle}
            trailing={<Icon icon={ExternalLink} color="textMuted" size={18} />}
            onPress={() => open.run(url)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted">
        Recipes and labels change. If a value looks wrong, you can correct it on the food&apos;s
        page.
      </Text>
    </Column>
  );
}
