use std::io;

use tokio::io::{AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::net::tcp::{ReadHalf, WriteHalf};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

use crate::support::TestApp;

const DEFAULT_POSTGRES_PORT: u16 = 5432;
/// The type byte of a `NotificationResponse` in PostgreSQL's protocol.
const NOTIFY_MESSAGE_TYPE: u8 = b'A';

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forward,
    DropNotify,
    Disconnect,
}

/// A loopback proxy between one replica and the test's PostgreSQL.
pub struct DatabaseProxy(watch::Sender<ProxyMode>);

impl DatabaseProxy {
    /// Starts another replica of `app` behind a new proxy.
    pub async fn spawn_replica(app: &TestApp, mode: ProxyMode) -> (TestApp, Self) {
        let mut url = app.database.url.clone();
        let port = url.port().unwrap_or(DEFAULT_POSTGRES_PORT);
        let database_address = format!("{}:{port}", url.host_str().unwrap());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();
        url.query_pairs_mut().append_pair("sslmode", "disable");

        let (sender, receiver) = watch::channel(mode);
        tokio::spawn(async move {
            while let Ok((socket, _)) = listener.accept().await {
                tokio::spawn(forward_connection(
                    socket,
                    database_address.clone(),
                    receiver.clone(),
                ));
            }
        });
        let settings = [("DATABASE_URL", url.as_str())];
        (
            TestApp::spawn_on(app.database.clone(), &settings).await,
            Self(sender),
        )
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.0.send_replace(mode);
    }
}

async fn forward_connection(
    mut replica: TcpStream,
    database_address: String,
    mode: watch::Receiver<ProxyMode>,
) -> io::Result<()> {
    let mut database = TcpStream::connect(database_address).await?;
    replica.set_nodelay(true)?;
    database.set_nodelay(true)?;
    let (mut replica_reader, replica_writer) = replica.split();
    let (database_reader, mut database_writer) = database.split();
    let mut mode_changes = mode.clone();
    tokio::select! {
        biased;
        _ = mode_changes.wait_for(|&mode| mode == ProxyMode::Disconnect) => Ok(()),
        result = tokio::io::copy(&mut replica_reader, &mut database_writer) => result.map(drop),
        result = forward_messages(database_reader, replica_writer, &mode) => result,
    }
}

/// A message is a type byte, a length that counts its own 4 bytes, and a payload.
async fn forward_messages(
    reader: ReadHalf<'_>,
    mut writer: WriteHalf<'_>,
    mode: &watch::Receiver<ProxyMode>,
) -> io::Result<()> {
    let mut reader = BufReader::new(reader);
    loop {
        let message_type = reader.read_u8().await?;
        let length = reader.read_u32().await?;
        let mut payload = vec![0; length as usize - size_of::<u32>()];
        reader.read_exact(&mut payload).await?;

        let is_dropped =
            message_type == NOTIFY_MESSAGE_TYPE && *mode.borrow() == ProxyMode::DropNotify;
        if !is_dropped {
            let message = [&[message_type][..], &length.to_be_bytes(), &payload].concat();
            writer.write_all(&message).await?;
        }
    }
}
