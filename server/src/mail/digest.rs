use sea_orm::{ConnectionTrait, TransactionTrait};

use super::messages::enqueue_report_digest_mail;
use crate::database::build_statement;
use crate::error::AppResult;
use crate::reports::list_pending_summaries;
use crate::state::AppState;
use crate::territory::find_municipality;

/// Returns the municipalities that have a report newer than their last digest, if that digest is
/// at least 5 minutes old. Of two replicas that run it at once, only one gets each row.
const CLAIM_DIGESTS_SQL: &str = "
    INSERT INTO report_digest (municipality_id, last_received_at, enqueued_at)
    SELECT *, now() FROM unnest($1::text[], $2::timestamptz[]) ORDER BY 1
    ON CONFLICT (municipality_id) DO UPDATE
    SET last_received_at = excluded.last_received_at, enqueued_at = now()
    WHERE report_digest.last_received_at < excluded.last_received_at
        AND report_digest.enqueued_at <= now() - interval '5 minutes'
    RETURNING municipality_id";

pub async fn enqueue_report_digests(state: AppState) -> AppResult<()> {
    if state.settings.smtp_url.is_none() {
        return Ok(());
    }
    let transaction = state.db.begin().await?;
    let summaries = list_pending_summaries(&transaction).await?;
    let (ids, times): (Vec<_>, Vec<_>) = summaries
        .iter()
        .map(|summary| (summary.municipality_id.clone(), summary.last_received_at))
        .unzip();
    let claimed_ids = transaction
        .query_all_raw(build_statement(
            CLAIM_DIGESTS_SQL,
            [ids.into(), times.into()],
        ))
        .await?
        .iter()
        .map(|row| row.try_get_by("municipality_id"))
        .collect::<Result<Vec<String>, _>>()?;

    for summary in summaries {
        if claimed_ids.contains(&summary.municipality_id) {
            let municipality = find_municipality(&transaction, &summary.municipality_id).await?;
            enqueue_report_digest_mail(
                &transaction,
                &state.settings,
                &municipality,
                summary.pending_count,
            )
            .await?;
        }
    }
    Ok(transaction.commit().await?)
}
