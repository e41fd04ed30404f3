use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use tokio::io::{self, AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub body: String,
}

/// An SMTP listener on loopback that records the mails that it accepts.
#[derive(Default)]
pub struct SmtpServer {
    pub url: String,
    is_rejecting: AtomicBool,
    mails: Mutex<Vec<ReceivedMail>>,
}

impl SmtpServer {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Arc::new(Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            ..Self::default()
        });
        tokio::spawn(server.clone().accept_connections(listener));
        server
    }

    /// While `is_rejecting` is true, every recipient gets a temporary failure.
    pub fn set_rejecting(&self, is_rejecting: bool) {
        self.is_rejecting.store(is_rejecting, Ordering::SeqCst);
    }

    pub fn take_mails(&self) -> Vec<ReceivedMail> {
        std::mem::take(&mut self.mails.lock().unwrap())
    }

    async fn accept_connections(self: Arc<Self>, listener: TcpListener) {
        while let Ok((stream, _)) = listener.accept().await {
            tokio::spawn(self.clone().handle_connection(stream));
        }
    }

    async fn handle_connection(self: Arc<Self>, stream: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        let mut recipient = String::new();
        writer.write_all(b"220 localhost\r\n").await?;
        while let Some(line) = lines.next_line().await? {
            let reply = match &line[..4] {
                "RCPT" if self.is_rejecting.load(Ordering::SeqCst) => "451 Try again later\r\n",
                "RCPT" => {
                    recipient = line.split(['<', '>']).nth(1).unwrap().to_owned();
                    "250 OK\r\n"
                }
                "DATA" => {
                    writer.write_all(b"354 Start mail input\r\n").await?;
                    let mut message = String::new();
                    while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                        message.extend([&line, "\n"]);
                    }
                    let (_headers, body) = message.split_once("\n\n").unwrap();
                    self.mails.lock().unwrap().push(ReceivedMail {
                        recipient: recipient.clone(),
                        body: decode_quoted_printable(body),
                    });
                    "250 OK\r\n"
                }
                "QUIT" => "221 Closing\r\n",
                _ => "250 OK\r\n",
            };
            writer.write_all(reply.as_bytes()).await?;
        }
        Ok(())
    }
}

fn decode_quoted_printable(text: &str) -> String {
    let text = text.replace("=\n", "");
    let mut segments = text.split('=');
    let mut bytes = Vec::from(segments.next().unwrap());
    for segment in segments {
        let (escape, literal) = segment.split_at(2);
        bytes.extend(hex::decode(escape).unwrap());
        bytes.extend(literal.bytes());
    }
    String::from_utf8(bytes).unwrap()
}
