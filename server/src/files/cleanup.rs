use std::collections::HashSet;
use std::ops::Range;
use std::time::{Duration, SystemTime};

use sea_orm::{ConnectionTrait, FromQueryResult};
use uuid::Uuid;

use super::storage::Directory;
use crate::content::begin_content_change;
use crate::database::build_statement;
use crate::error::AppResult;
use crate::state::AppState;

/// Well above the timeout of an upload, so that no replica is still about to commit the file's row.
const ORPHAN_GRACE_PERIOD: Duration = Duration::from_hours(1);
const LOOKUP_BATCH_SIZE: usize = 5000;

/// The interval covers a form that stays open, unsaved, after its upload.
const DELETE_UNUSED_FILES: &str = "
    DELETE FROM stored_file
    WHERE created_at < now() - interval '7 days'
        AND NOT EXISTS (SELECT FROM info_item WHERE file_id = stored_file.id)
        AND id NOT IN (SELECT unnest(image_file_ids) FROM article_translation)
    RETURNING id";

#[derive(FromQueryResult)]
struct FileId {
    id: Uuid,
}

/// Deletes the uploads that no info item or article uses.
pub async fn delete_unused_files(state: AppState) -> AppResult<()> {
    let transaction = begin_content_change(&state.db).await?;
    let statement = build_statement(DELETE_UNUSED_FILES, []);
    let rows = FileId::find_by_statement(statement)
        .all(&transaction)
        .await?;
    transaction.commit().await?;

    let ids: Vec<_> = rows.into_iter().map(|row| row.id).collect();
    state.files.remove_files(Directory::Files, &ids).await;
    Ok(())
}

/// Deletes the files that have no row, which a crash leaves between a write and its commit.
pub async fn delete_orphan_files(state: AppState) -> AppResult<()> {
    // A file older than the database is not its orphan: a backup may be about to be restored.
    let period =
        get_database_creation_time(&state.db).await?..SystemTime::now() - ORPHAN_GRACE_PERIOD;
    for directory in Directory::ALL {
        for ids in list_file_ids(&state, directory, period.clone())
            .await?
            .chunks(LOOKUP_BATCH_SIZE)
        {
            let orphan_ids = filter_orphans(&state.db, directory, ids).await?;
            state.files.remove_files(directory, &orphan_ids).await;
        }
    }
    Ok(())
}

async fn get_database_creation_time(db: &impl ConnectionTrait) -> AppResult<SystemTime> {
    let statement = build_statement("SELECT min(applied_at) FROM seaql_migrations", []);
    let row = db.query_one_raw(statement).await?;
    let seconds: i64 = row.map_or(Ok(0), |row| row.try_get_by_index(0))?;
    Ok(SystemTime::UNIX_EPOCH + Duration::from_secs(seconds.cast_unsigned()))
}

/// Lists the files of `directory` that are named by a UUID and were last modified in `period`.
async fn list_file_ids(
    state: &AppState,
    directory: Directory,
    period: Range<SystemTime>,
) -> AppResult<Vec<Uuid>> {
    let path = state.files.get_directory_path(directory);
    tokio::task::spawn_blocking(move || {
        // An entry fails to read when another replica has just removed it.
        let ids = std::fs::read_dir(path)?.flatten().filter_map(|entry| {
            let id = entry.file_name().to_str()?.parse::<Uuid>().ok()?;
            let modified_at = entry.metadata().ok()?.modified().ok()?;
            period.contains(&modified_at).then_some(id)
        });
        Ok(ids.collect())
    })
    .await?
}

async fn filter_orphans(
    db: &impl ConnectionTrait,
    directory: Directory,
    ids: &[Uuid],
) -> AppResult<Vec<Uuid>> {
    let sql = match directory {
        Directory::Incoming => return Ok(ids.to_vec()),
        Directory::Files => "SELECT id FROM stored_file WHERE id = ANY($1)",
        Directory::Photos | Directory::Thumbnails => {
            "SELECT photo_id AS id FROM report WHERE photo_id = ANY($1)"
        }
    };
    let statement = build_statement(sql, [ids.to_vec().into()]);
    let rows = FileId::find_by_statement(statement).all(db).await?;
    let referenced_ids: HashSet<_> = rows.into_iter().map(|row| row.id).collect();
    Ok(ids
        .iter()
        .copied()
        .filter(|id| !referenced_ids.contains(id))
        .collect())
}
