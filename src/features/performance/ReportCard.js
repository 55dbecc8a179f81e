import { AppText, Card } from '../../components';

export function ReportCard({ title, subtitle, children }) {
  return (
    <Card padding="none" className="px-4 pb-2.5 pt-3.5">
      <AppText role="heading" variant="cardTitle" className={subtitle ? '' : 'mb-1'}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" tone="mutedText" className="mb-1.5 mt-0.5">
          {subtitle}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}
