import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Credit, CREDITS, LICENCE_TEXTS } from '@/catalog/credits';
import { Label } from '@/components/Label';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';

import { Disclosure } from './Disclosure';

const CREDIT_SECTIONS = [...new Set(CREDITS.map(({ section }) => section))];

function CreditCard({ title, credit, licence, note, url }: Credit): ReactElement {
  return (
    <View className="gap-1 rounded-control border border-edge bg-panel px-4 py-3">
      <Label variant="strong">{title}</Label>
      <Label variant="caption" tone="muted" selectable>
        {[`${credit} · ${licence}`, note, url].filter(Boolean).join('\n')}
      </Label>
    </View>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      <Section title="AR Star Chart">
        <Label tone="muted">
          A star chart that works without a connection. Its code is under the MIT licence; its data
          and pictures are credited below.
        </Label>
      </Section>
      <Section title="Privacy">
        <Label tone="muted">
          Your locations and settings stay on this device. The camera’s picture is shown and never
          recorded. There are no accounts, adverts or analytics.
        </Label>
      </Section>
      {CREDIT_SECTIONS.map((section) => (
        <Section key={section} title={section}>
          {CREDITS.filter((credit) => credit.section === section).map((credit) => (
            <CreditCard key={credit.title} {...credit} />
          ))}
        </Section>
      ))}
      <Section title="Licence texts">
        {LICENCE_TEXTS.map(({ title, text }) => (
          <Disclosure key={title} title={title}>
            <Label variant="caption" tone="muted" selectable>
              {text}
            </Label>
          </Disclosure>
        ))}
      </Section>
    </Screen>
  );
}
